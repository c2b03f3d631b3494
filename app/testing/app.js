import { phone } from './phone';
import { standInForFile } from './standIn';

export { phone };

/** The whole app on a new phone for each test, against a stand-in that the test file shares. */
export function appForFile() {
  const standIn = standInForFile();
  let running;

  function quit() {
    phone.quitApp();
    running?.unmount();
    running = undefined;
  }

  /** A cold start: every module is loaded anew, and only what the phone stored is left. */
  async function launch({ link = null, prepare } = {}) {
    quit();
    jest.resetModules();
    const { configure, fireEvent, render, waitFor } = require('@testing-library/react-native/pure');
    require('@testing-library/react-native/build/matchers/extend-expect');
    configure({ asyncUtilTimeout: 30_000 });
    const { Alert, AppState, Linking } = require('react-native');
    AppState.currentState = 'active';
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link && `support-workspace://${link}`);
    const alert = jest.spyOn(Alert, 'alert');
    prepare?.();

    const { App } = require('../src/App');
    const screen = (running = render(<App />));
    return {
      ...screen,
      fireEvent,
      waitFor,
      press: async (name, role = 'button') =>
        fireEvent.press(await screen.findByRole(role, { name, disabled: false })),
      type: async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text),
      /** Taps a button of the system's alert. */
      async answer(text) {
        await waitFor(() => expect(alert).toHaveBeenCalled());
        alert.mock.calls
          .pop()[2]
          .find((button) => button.text === text)
          .onPress();
      },
    };
  }

  async function signIn(role, { workspace = /Fern & Field/, ...options } = {}) {
    const app = await launch(options);
    await app.press(`Sign in as ${role}`);
    await app.press(workspace);
    return app;
  }

  beforeEach(() => {
    phone.stored.clear();
    phone.secure.clear();
    phone.stored.set('serverAddress', standIn.url);
    phone.setConnected(true);
  });
  afterEach(quit);
  return { standIn, launch, signIn };
}
