import type { Site } from '../../support/api.ts';
import type { Phone } from './Phone.ts';

/** Launches the app and goes through Sign in. The caller waits for the screen that should follow. */
export async function signIn(phone: Phone, server: Site, email: string) {
  const app = await phone.launch();
  const { fireEvent, screen, user } = app;
  await user.paste(await screen.findByLabelText('Server address'), server.url);
  await user.paste(screen.getByLabelText('Email'), email);
  await user.press(screen.getByRole('button', { name: 'Email me a code' }));
  // As autofill does. The last digit submits, so the field is gone before it could lose focus.
  fireEvent.changeText(
    await screen.findByLabelText('Six-digit code'),
    await server.mail.code(email),
  );
  return app;
}
