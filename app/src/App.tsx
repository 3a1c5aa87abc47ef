import {useEffect, useState, type ReactNode} from 'react';
import {AppFrame} from '@/components/organisms/AppFrame';
import {RuntimeProvider} from '@/hooks/services';
import {setLanguage} from '@/i18n/i18n';
import {openAlert} from '@/navigation/open-alert';
import {RootNavigator} from '@/navigation/RootNavigator';
import {backend} from '@/services/backend';
import {reportCrash, startCrashReports} from '@/services/crashes/reporting';
import {runInBackground} from '@/services/notifications/background';
import {onAlertTapped} from '@/services/notifications/tray';
import {selectLanguage} from '@/store/display/slice';
import {openRuntime, type Runtime} from '@/store/runtime';
import {watch} from '@/store/watch';

async function start(): Promise<Runtime> {
  startCrashReports();
  const runtime = await openRuntime(backend);
  setLanguage(selectLanguage(runtime.store.getState()));
  watch(runtime.store, selectLanguage, setLanguage);
  return runtime;
}

// Begun before the first render, so the cache is read while fonts load.
const starting = start();

onAlertTapped(openAlert);
runInBackground(async () => (await starting).notifications.catchUp());

/** Not `use(starting)`: React holds a suspended tree back for up to 300 ms. */
function useRuntime(): Runtime | undefined {
  const [runtime, setRuntime] = useState<Runtime>();
  useEffect(() => {
    starting.then(setRuntime, error =>
      setRuntime(() => {
        throw error;
      }),
    );
  }, []);
  return runtime;
}

/** The first call loads the schemas, which must not delay the first frame. */
function goLiveOncePainted(runtime: Runtime): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stop: (() => void) | undefined;
  const frame = requestAnimationFrame(() => {
    timer = setTimeout(() => (stop = runtime.goLive()));
  });
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
    stop?.();
  };
}

function Root(): ReactNode {
  const runtime = useRuntime();
  useEffect(() => runtime && goLiveOncePainted(runtime), [runtime]);
  if (!runtime) return null;
  return (
    <RuntimeProvider runtime={runtime}>
      <RootNavigator />
    </RuntimeProvider>
  );
}

export function App(): ReactNode {
  return (
    <AppFrame onError={reportCrash}>
      <Root />
    </AppFrame>
  );
}
