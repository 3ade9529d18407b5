import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { AlertText } from './alert-text';
import { Button } from './button';
import { LeadingIcon, type IconGlyph } from './icon';
import { Column, Panel, Row } from './layout';
import { Text } from './text';
import { SPACE } from './theme';

interface BannerProps {
  message: string;
  tone?: 'info' | 'warning' | 'error';
  icon?: IconGlyph;
  action?: { label: string; onPress: () => void };
}

const ICON_COLOURS = { info: 'muted', warning: 'near', error: 'miss' } as const;

export function Banner({ message, tone = 'info', icon, action }: BannerProps) {
  const isInfo = tone === 'info';
  return (
    <Panel style={{ padding: SPACE.md, paddingBottom: action ? 0 : SPACE.md }}>
      <Row gap="md" align="flex-start">
        <LeadingIcon
          textVariant="detail"
          glyph={icon ?? (isInfo ? Info : CircleAlert)}
          colour={ICON_COLOURS[tone]}
          size={20}
        />
        <Column fills align="flex-start">
          {isInfo ? <Text variant="detail">{message}</Text> : <AlertText message={message} />}
          {action && <Button variant="text" {...action} />}
        </Column>
      </Row>
    </Panel>
  );
}
