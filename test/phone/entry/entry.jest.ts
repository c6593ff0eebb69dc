// Loads mobile/index.ts as a phone does. check-entry.ts starts the server and runs this file.
import type { Media } from '@everyroll/contract/media';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { StackActions } from '@react-navigation/native';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { defineTask } from 'expo-task-manager';
import { createElement } from 'react';
import { AppRegistry, Platform } from 'react-native';

import { App } from '@/App';
import type { Runtime } from '@/services/runtime';

import { nativeCamera } from '../../support/phone/doubles/camera';
import { mountFileSystem } from '../../support/phone/doubles/file-system';
import { addNativeAsset } from '../../support/phone/doubles/media-library';

const serverUrl = process.env.EVERYROLL_SERVER_URL;
const { session, eventId, mediaId, photosBase64 } = JSON.parse(process.env.ENTRY_FIXTURES ?? '')[
  process.env.EXPO_OS ?? ''
];
const [libraryPhoto, cameraPhoto] = photosBase64.map((text: string) => Buffer.from(text, 'base64'));
/** The union of the parameters that the routes take. */
const ROUTE_PARAMS = { eventId, mediaId, kind: 'group', purpose: 'sign-in' };

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const loggedErrors: unknown[][] = [];
let runtime: Runtime;
let unmountFileSystem: () => void;

configure({ asyncUtilTimeout: 60_000 });
jest.spyOn(console, 'error').mockImplementation((...details) => {
  // Services update their stores when the real server answers, which is outside any act().
  if (!String(details[0]).includes('act(')) loggedErrors.push(details);
});

const getNavigation = () =>
  screen.UNSAFE_root.findAll((node) => node.props.navigation?.push)[0].props.navigation;

async function renderApp() {
  const [[, getRootComponent]] = registerComponent.mock.calls;
  render(createElement(getRootComponent()));
  ({ runtime } = screen.UNSAFE_getByType(App).props);
  await screen.findAllByRole('button');
}

async function openEvent() {
  await renderApp();
  await act(() => runtime.startSession(session));
  fireEvent.press(await screen.findByRole('button', { name: /Beach day/ }));
}

async function waitForQueries() {
  const { services } = runtime.sessionStore.getState();
  await waitFor(() => expect(services?.queryClient.isFetching() ?? 0).toBe(0));
}

/** Lists and the viewer render their content only once they know their size. */
async function layOutScreen() {
  await waitForQueries();
  const event = { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 700 } } };
  const views = screen.UNSAFE_root.findAll((node) => node.type === 'View' && node.props.onLayout);
  await act(async () => views.forEach((view) => view.props.onLayout(event)));
}

/** A phone crashes on a string outside Text, which a browser renders. */
function listStringsOutsideText(): unknown[] {
  return screen.UNSAFE_root.findAll((node) => node.type === 'View').flatMap((view) =>
    view.children.filter((child) => typeof child === 'string'),
  );
}

async function expectCleanRender(screenName: string) {
  await layOutScreen();
  const errorTexts = screen.queryAllByText(/Something went wrong/, { includeHiddenElements: true });
  const problems = [
    ...loggedErrors,
    ...listStringsOutsideText(),
    ...errorTexts.map((text) => text.props.children),
  ];
  expect({ screenName, problems }).toEqual({ screenName, problems: [] });
}

async function visitEveryRoute() {
  const navigation = getNavigation();
  for (const routeName of navigation.getState().routeNames.slice(1)) {
    await act(async () => navigation.push(routeName, ROUTE_PARAMS));
    await expectCleanRender(routeName);
    await act(async () => navigation.dispatch(StackActions.popToTop()));
  }
}

async function listSentAssetIds(): Promise<string[]> {
  const headers = { Authorization: `Bearer ${session.token}` };
  const { data } = await axios.get(`${serverUrl}/me/media`, { headers });
  return data.items.map((item: Media) => item.deviceAssetId);
}

/** Resolves to the picker's props. It is a view on iOS and a dialog on Android. */
async function openStartTimePicker() {
  if (Platform.OS === 'ios') return (await screen.findByLabelText('Start')).props;
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  fireEvent.press(await screen.findByLabelText(/^Start, time/));
  return openDialog.mock.lastCall[0];
}

beforeAll(() => {
  unmountFileSystem = mountFileSystem();
  jest.requireActual('../../../mobile/index');
});
afterEach(() => expect(loggedErrors.splice(0)).toEqual([]));
// Jest fails the run if one platform's timers log while the same process tests the other.
afterAll(async () => {
  await runtime?.endSession('shutdown');
  unmountFileSystem();
});

test('the entry defines and registers the background task before any render', () => {
  const [[taskName]] = jest.mocked(defineTask).mock.calls;
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test('a first start hides the splash screen and shows the welcome screen', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'Create account' })).toBeOnTheScreen();
  expect(hideSplashScreen).toHaveBeenCalled();
});

test('every signed-out screen renders', async () => {
  await renderApp();
  await visitEveryRoute();
});

test('after consent, a background window sends a new camera photo to the server', async () => {
  await openEvent();
  fireEvent.press(await screen.findByRole('button', { name: /^Continue/ }));
  await waitFor(() => expect(screen.queryByText('Let the album fill itself')).toBeNull());
  screen.unmount();
  const assetId = addNativeAsset({ content: libraryPhoto });

  const [[, runTask]] = jest.mocked(defineTask).mock.calls;
  expect(await runTask()).toBe(BackgroundTaskResult.Success);

  expect(await listSentAssetIds()).toEqual([expect.stringContaining(assetId)]);
});

test('a shot from the camera screen reaches the server', async () => {
  await openEvent();
  await act(async () => getNavigation().push('Camera', { eventId }));
  nativeCamera.nextPhoto = cameraPhoto;
  fireEvent.press(await screen.findByRole('button', { name: 'Take photo' }));
  await waitFor(async () =>
    expect(await listSentAssetIds()).toContainEqual(expect.stringContaining('camera-')),
  );
});

test('the native time picker shows the event’s zone, not the phone’s', async () => {
  await openEvent();
  await act(async () => getNavigation().push('EventForm', { eventId }));
  expect((await openStartTimePicker()).timeZoneName).toBe('UTC');
});

test('every tab renders', async () => {
  await openEvent();
  await screen.findByRole('tab', { name: 'Gallery', includeHiddenElements: true });
  for (const name of ['Gallery', 'Sub-events', 'Chat', 'Recap', 'Uploads', 'Settings']) {
    fireEvent.press(screen.getByText(name, { includeHiddenElements: true }));
    await expectCleanRender(name);
  }
});

test('every signed-in screen renders', async () => {
  await openEvent();
  await visitEveryRoute();
});

test('the reachability probe calls only the configured server', async () => {
  await renderApp();
  await runtime.device.network.fetchState();
  const probedUrls = jest.mocked(fetch).mock.calls.map(([url]) => url);
  expect(new Set(probedUrls)).toEqual(new Set([`${serverUrl}/health`]));
});
