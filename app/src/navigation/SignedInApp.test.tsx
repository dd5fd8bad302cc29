import { act, waitFor } from '@testing-library/react-native';
import { getCurrentRoute, renderApp } from '../../test/renderApp';
import { createTestOrganization } from '../../test/testOrganization';
import { navigationRef } from './RootNavigator';

it('leaves the Admin screens on the first request after a demotion', async () => {
  const { api, admin, member } = createTestOrganization();
  await renderApp({ api, user: admin, route: ['Admin'] });
  api.callAs(admin, `PATCH /users/${member.id}`, { role: 'admin' });
  api.callAs(admin, `PATCH /users/${admin.id}`, { role: 'member' });

  await act(async () => navigationRef.navigate('AdminUsers'));

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Home'));
});
