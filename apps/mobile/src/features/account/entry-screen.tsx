import { router, useNavigation } from 'expo-router';
import { useState, type ComponentProps } from 'react';
import { View } from 'react-native';
import { Button } from '../../ui/button';
import { navigateBack, Screen } from '../../ui/screen';
import { SPACE } from '../../ui/theme';

interface EntryScreenProps extends Pick<
  ComponentProps<typeof Screen>,
  'title' | 'footer' | 'children'
> {
  /** The other way in: Sign in from Sign up, or the reverse. */
  link?: { label: string; href: string };
}

/** A screen that may be the app's first, in which case it has no Back button. */
export function EntryScreen({ link, ...props }: EntryScreenProps) {
  const navigation = useNavigation();
  const [isFirst] = useState(() => navigation.getState()?.routes.length === 1);
  const openLink = isFirst ? router.navigate : router.dismissTo;
  return (
    <Screen
      {...props}
      onBack={isFirst ? null : navigateBack}
      headerAction={
        link && (
          <View style={{ paddingHorizontal: SPACE.md }}>
            <Button label={link.label} variant="text" onPress={() => openLink(link.href)} />
          </View>
        )
      }
    />
  );
}
