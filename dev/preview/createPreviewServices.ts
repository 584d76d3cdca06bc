import {version} from '../../package.json';
import type {Services} from '../../services/Services';
import {createFakeBilling, type FakeBilling} from '../createFakeBilling';
import {createFakeTelemetry} from '../createFakeTelemetry';
import {createRouteStack, type RouteStack} from '../createRouteStack';
import {BrowserVideoPlayer} from './BrowserVideoPlayer';
import {
  createCallOverrides,
  type CallName,
  type CallOverrides,
} from './callOverrides';
import {
  createBrowserFileSystem,
  type BrowserFileSystem,
} from './createBrowserFileSystem';
import {
  createBrowserPermissions,
  type BrowserPermissions,
} from './createBrowserPermissions';
import {
  createBrowserPhotoLibrary,
  createBrowserShareSheet,
} from './mediaServices';
import type {PreviewOptions} from './options';
import {
  createBrowserRecorder,
  type BrowserRecorder,
} from './recorder/createBrowserRecorder';
import {createCameraPreview} from './recorder/createCameraPreview';
import {createCameras} from './recorder/createCameras';
import {
  createBrowserAppLifecycle,
  createBrowserNetwork,
  documentPicker,
  keyValueStorage,
  type BrowserAppLifecycle,
  type BrowserNetwork,
} from './systemServices';

export type PreviewServices = Services & {
  recorder: BrowserRecorder;
  fileSystem: BrowserFileSystem;
  permissions: BrowserPermissions;
  billing: FakeBilling;
  network: BrowserNetwork;
  appLifecycle: BrowserAppLifecycle;
  navigator: RouteStack;
  overrides: CallOverrides;
};

const TIER_KEY = 'billing:tier';

function createBilling({tier, billingOutcome}: PreviewOptions): FakeBilling {
  const billing = createFakeBilling({
    outcome: billingOutcome,
    isOwned: (tier ?? localStorage.getItem(TIER_KEY)) === 'pro',
  });
  window.addEventListener('pagehide', () =>
    localStorage.setItem(TIER_KEY, billing.isOwned ? 'pro' : 'free'),
  );
  return billing;
}

export async function createPreviewServices(
  options: PreviewOptions,
): Promise<PreviewServices> {
  const [fileSystem, cameras] = await Promise.all([
    createBrowserFileSystem(),
    createCameras(options),
  ]);
  fileSystem.setFreeBytes(options.freeStorageMb * 1e6);
  const navigator = createRouteStack();
  const appLifecycle = createBrowserAppLifecycle(() => {
    const topRoute = navigator.getRoutes().slice(1).at(-1);
    if (topRoute) {
      void navigator.closeScreen(topRoute.name);
    }
  });
  const permissions = createBrowserPermissions(options, () =>
    appLifecycle.emitForeground(true),
  );
  const recorder = createBrowserRecorder(options, cameras, fileSystem);
  appLifecycle.addForegroundListener(
    isForeground => isForeground || recorder.interrupt('background'),
  );
  const isAndroid = options.deviceFixture.startsWith('android');
  const services = {
    appInfo: {version, defaultContainer: isAndroid ? 'mp4' : 'mov'} as const,
    recorder,
    photoLibrary: createBrowserPhotoLibrary(fileSystem, permissions),
    fileSystem,
    keyValueStorage,
    permissions,
    shareSheet: createBrowserShareSheet(fileSystem),
    billing: createBilling(options),
    telemetry: createFakeTelemetry(),
    network: createBrowserNetwork(options.isOnline),
    appLifecycle,
    documentPicker,
    haptics: {playLightImpact() {}},
    navigator,
    CameraPreview: createCameraPreview(cameras),
    VideoPlayer: BrowserVideoPlayer,
  };
  const overrides = createCallOverrides(services);
  for (const call of options.failedCalls) {
    overrides.failCall(...(call.split(':') as [CallName, string]));
  }
  (options.suspendedCalls as CallName[]).forEach(overrides.suspendCall);
  return {...services, overrides};
}
