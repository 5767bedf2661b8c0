import { screen } from '@testing-library/react-native';

import { createDevice } from '@/test/device';
import { pressControl, renderApp } from '@/test/renderApp';

test('selects the tab that the user presses', async () => {
  await renderApp(createDevice());

  await pressControl('Calendar', 'tab');

  expect(screen.getByRole('tab', { name: 'Calendar' })).toBeSelected();
});
