import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import './src/theme/global.css';
import './src/theme/controls.css';
import { MantineProvider } from '@mantine/core';
import { ModalsProvider } from '@mantine/modals';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { BrowserRouter } from 'react-router';
import NewsroomRoutes from './src/navigation/NewsroomRoutes.jsx';
import { queryClient } from './src/state/queryClient.js';
import { resolveCssVariables, theme } from './src/theme/theme.js';

export default function App() {
  return (
    <MantineProvider
      theme={theme}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
    >
      <QueryClientProvider client={queryClient}>
        {/* A transition defers ?date=, so a quick second click would act on the previous date. */}
        <BrowserRouter basename="/newsroom" useTransitions={false}>
          <ModalsProvider>
            <Notifications position="top-center" limit={3} />
            <NewsroomRoutes />
          </ModalsProvider>
        </BrowserRouter>
      </QueryClientProvider>
    </MantineProvider>
  );
}
