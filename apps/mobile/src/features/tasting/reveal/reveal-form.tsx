import type { ReactNode } from 'react';
import { Button } from '../../../ui/button';
import { Screen } from '../../../ui/screen';
import { Text } from '../../../ui/text';
import { showSaveError } from '../../../ui/toast';
import { useExclusiveTask } from '../../../ui/use-exclusive-task';
import { DetailFields } from './detail-fields';
import { IdentityFields } from './identity-fields';
import { LabelScan } from './label-scan/label-scan';
import { TypeFields } from './type-fields';
import { useRevealForm, type RevealFormOptions } from './use-reveal-form';

interface RevealFormProps extends RevealFormOptions {
  title: string;
  /** Shown above the fields. */
  children: ReactNode;
}

export function RevealForm({ title, children, ...options }: RevealFormProps) {
  const form = useRevealForm(options);
  const { startTask: submitForm } = useExclusiveTask(() => form.handleSubmit(), showSaveError);
  const footer = (
    <>
      {/* The invalid field may be scrolled out of view, so its message is repeated here. */}
      <form.Subscribe selector={(state) => Object.values(state.errors[0] ?? {})[0]?.[0]?.message}>
        {(message) =>
          message && (
            <Text variant="detail" colour="miss">
              {message}
            </Text>
          )
        }
      </form.Subscribe>
      <Button label="Grade" onPress={submitForm} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      {children}
      <LabelScan form={form} />
      <IdentityFields form={form} />
      <TypeFields form={form} />
      <DetailFields form={form} />
    </Screen>
  );
}
