import { formatResultText } from '@coach/core/export';
import type { Tasting } from '@coach/core/tasting';
import Share from 'lucide-react-native/icons/share';
import Share2 from 'lucide-react-native/icons/share-2';
import { Platform } from 'react-native';
import { useServices } from '../../../services/context';
import { IconButton } from '../../../ui/button';
import { showToast } from '../../../ui/toast';
import { useExclusiveTask } from '../../../ui/use-exclusive-task';

export function ShareButton({ tasting }: { tasting: Tasting }) {
  const { files } = useServices();

  async function shareResult() {
    const outcome = await files.shareText(formatResultText(tasting));
    if (outcome === 'copied') showToast('Result copied. Paste it into a message.');
  }

  const { startTask } = useExclusiveTask(shareResult, () =>
    showToast("That couldn't be shared. Try again."),
  );
  const icon = Platform.OS === 'android' ? Share2 : Share;
  return <IconButton label="Share result" icon={icon} onPress={startTask} />;
}
