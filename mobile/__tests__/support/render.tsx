import '@/lib/i18n';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, renderHook } from '@testing-library/react-native';

const clients = [];
// A query with a gcTime of its own would keep jest from exiting.
afterAll(() => clients.forEach((client) => client.clear()));

function providers() {
  const client = new QueryClient({
    defaultOptions: {
      queries: { retry: false, gcTime: Infinity, networkMode: 'always' },
      mutations: { gcTime: Infinity, networkMode: 'always' },
    },
  });
  clients.push(client);
  return function Providers({ children }) {
    return (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    );
  };
}

export const renderWithProviders = (element) =>
  render(element, { wrapper: providers() });

export const renderHookWithProviders = (hook) =>
  renderHook(hook, { wrapper: providers() });
