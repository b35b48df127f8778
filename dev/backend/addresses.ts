import developmentConfig from '../../firebase.development.json';
import testConfig from '../../firebase.test.json';

export const LOOPBACK_HOST = '127.0.0.1';

export type BackendName = 'development' | 'test';

type ServerName = 'auth' | 'firestore' | 'functions' | 'smtp' | 'inbox' | 'fakes' | 'preview';

/** One set of emulators and local servers. The two sets share no port, so both can run at once. */
export interface Backend {
  name: BackendName;
  projectId: string;
  ports: Record<ServerName, number>;
}

function getEmulatorPorts({
  emulators,
}: typeof testConfig): Record<'auth' | 'firestore' | 'functions', number> {
  const { auth, firestore, functions } = emulators;
  return { auth: auth.port, firestore: firestore.port, functions: functions.port };
}

// The `demo-` prefix stops the Firebase CLI and SDKs from contacting a real project.
export const BACKENDS: Record<BackendName, Backend> = {
  development: {
    name: 'development',
    projectId: 'demo-cuelight',
    ports: {
      ...getEmulatorPorts(developmentConfig),
      smtp: 2525,
      inbox: 8025,
      fakes: 8090,
      preview: 5173,
    },
  },
  test: {
    name: 'test',
    projectId: 'demo-cuelight-test',
    ports: {
      ...getEmulatorPorts(testConfig),
      smtp: 12525,
      inbox: 18025,
      fakes: 18090,
      preview: 15173,
    },
  },
};

/** Returns the backend that `CUELIGHT_BACKEND` names. The default is the test backend. */
export function getBackend(): Backend {
  return process.env.CUELIGHT_BACKEND === 'development' ? BACKENDS.development : BACKENDS.test;
}

export function getServerUrl(serverName: ServerName, backend = getBackend()): string {
  return `http://${LOOPBACK_HOST}:${backend.ports[serverName]}`;
}

/** Returns the base URL of `dev/servers/handlers/<handlerName>.ts`. */
export function getFakeServerUrl(handlerName: string, backend = getBackend()): string {
  return `${getServerUrl('fakes', backend)}/${handlerName}`;
}
