import { createRoot } from 'react-dom/client';
import { ErrorBoundary } from 'react-error-boundary';
import { Notice } from '@/desktop/page/components/ui/notice';
import { CompanionPage } from '@/desktop/page/companion.page';

createRoot(document.getElementById('root')!).render(
  <ErrorBoundary
    fallback={
      <Notice>This page ran into a problem. Reload it to go on.</Notice>
    }
  >
    <CompanionPage />
  </ErrorBoundary>,
);
