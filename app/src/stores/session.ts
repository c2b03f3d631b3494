import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import {
  authApi,
  SIGN_IN_FAILED,
  workspaceApi,
  type BodyOf,
  type Membership,
  type User,
  type Workspace,
} from '@support/domain';
import { createClient, type Client } from '../api/client';
import { eraseDownloads } from '../device/downloads';
import { openHostedSignIn, takeReturnedGrant } from '../device/hostedSignIn';
import { linkedWorkspaceId } from '../device/linkedWorkspace';
import { eraseOfflineCopy } from '../device/offlineCopy';
import { onStoredElsewhere } from '../device/otherWindows';
import { knownServerAddress } from '../device/serverAddress';
import { readToken, writeToken } from '../device/token';
import { deviceStore, loadDeviceStores, wipeDeviceStores } from './deviceStore';

const SERVER_KEY = 'serverAddress';

interface Session {
  isLoaded: boolean;
  origin: string | null;
  token: string | null;
  isSigningIn: boolean;
  signInError: string | null;
}

interface Account {
  user: User | null;
  memberships: Membership[];
  workspaceId: string | null;
}

export const useSession = create<Session>(() => ({
  isLoaded: false,
  origin: null,
  token: null,
  isSigningIn: false,
  signInError: null,
}));

/** Kept on the device, so that the app opens with no network, and where it was after an expiry. */
export const useAccount = deviceStore<Account>('account', { user: null, memberships: [], workspaceId: null });

/** A client with the current token. A 401 ends the session, and leaves drafts and the cart alone. */
export function sessionClient(token = useSession.getState().token): Client {
  return createClient({
    origin: useSession.getState().origin ?? '',
    token: token ?? undefined,
    onRefusal: ({ status }) => status === 401 && expireSession(token),
  });
}

export function expireSession(token: string | null): void {
  if (token === null || token !== useSession.getState().token) return;
  useSession.setState({ token: null });
  void writeToken(null);
}

async function wipeDevice(): Promise<void> {
  await Promise.all([wipeDeviceStores(), eraseOfflineCopy(), eraseDownloads()]);
}

function keepMemberships(memberships: Membership[]): void {
  const { workspaceId } = useAccount.getState();
  const stays = memberships.some(({ id }) => id === workspaceId);
  if (!stays) void eraseOfflineCopy();
  const only = memberships.length === 1 ? memberships[0]?.id : undefined;
  useAccount.setState({ memberships, workspaceId: stays ? workspaceId : (only ?? null) });
}

type Grant = BodyOf<typeof authApi.openSession>;

/** Signs in with the grant that `obtain` gives, by default from the hosted page. */
export async function signIn(
  obtain: (origin: string) => Promise<Grant | null> | Grant | null = openHostedSignIn,
): Promise<void> {
  useSession.setState({ isSigningIn: true, signInError: null });
  try {
    const body = await obtain(useSession.getState().origin ?? '');
    if (!body) return;
    const { token } = await sessionClient(null).call(authApi.openSession, { body });
    const client = sessionClient(token);
    const [user, { items }] = await Promise.all([
      client.call(authApi.me, {}),
      client.call(workspaceApi.list, {}),
    ]);

    if (user.id !== useAccount.getState().user?.id) await wipeDevice();
    useAccount.setState({ user });
    keepMemberships(items);
    await writeToken(token);
    useSession.setState({ token });
  } catch {
    useSession.setState({ signInError: SIGN_IN_FAILED });
  } finally {
    useSession.setState({ isSigningIn: false });
  }
}

export async function signOut(): Promise<void> {
  // With no network the device still forgets the token, which then runs out by itself.
  const told = sessionClient()
    .call(authApi.signOut, {})
    .catch(() => undefined);
  useSession.setState({ token: null });
  await Promise.all([writeToken(null), wipeDevice(), told]);
}

export async function loadSession(): Promise<void> {
  const [typed, token] = await Promise.all([
    AsyncStorage.getItem(SERVER_KEY),
    readToken(),
    loadDeviceStores(),
  ]);
  // iOS keeps the keychain when an app is removed, so a token can outlive its account and server address.
  useSession.setState({ origin: typed ?? knownServerAddress(), token: useAccount.getState().user && token });
  await signIn(takeReturnedGrant);
  const linked = linkedWorkspaceId();
  if (useAccount.getState().memberships.some(({ id }) => id === linked)) chooseWorkspace(linked);
  useSession.setState({ isLoaded: true });
}

onStoredElsewhere('token', () => void readToken().then((token) => useSession.setState({ token })));

export async function setServerAddress(origin: string): Promise<void> {
  await AsyncStorage.setItem(SERVER_KEY, origin);
  useSession.setState({ origin, signInError: null });
}

/** Fetches roles, features and credits anew. With no answer, the known ones stay. */
export async function refreshMemberships(): Promise<void> {
  const { token } = useSession.getState();
  const page = await sessionClient(token)
    .call(workspaceApi.list, {})
    .catch(() => undefined);
  if (page && token === useSession.getState().token) keepMemberships(page.items);
}

export function applyWorkspace(workspace: Workspace): void {
  useAccount.setState(({ memberships }) => ({
    memberships: memberships.map((known) =>
      known.id === workspace.id && known.version < workspace.version ? { ...known, ...workspace } : known,
    ),
  }));
}

/** Null leads to the workspace picker. */
export function chooseWorkspace(workspaceId: string | null): void {
  useAccount.setState({ workspaceId });
}
