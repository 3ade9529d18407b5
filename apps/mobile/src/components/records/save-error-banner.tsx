import { Banner } from '../../ui/banner';
import { useToastSuppression } from '../../ui/toast';

export function SaveErrorBanner({ onRetry }: { onRetry: () => unknown }) {
  useToastSuppression();
  return (
    <Banner
      tone="error"
      message="Your latest changes aren't saved yet. They're still on this screen: free some storage, then try again."
      action={{ label: 'Save again', onPress: onRetry }}
    />
  );
}
