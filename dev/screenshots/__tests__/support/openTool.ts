import { screen } from '@testing-library/react-native';
import { pressButton } from '@/__tests__/support/user';

/** Presses a toolbar button, which is on the toolbar's other page on the small screen. */
export async function openTool(name) {
  if (!screen.queryByRole('button', { name })) await pressButton('More tools');
  await pressButton(name);
}
