import type { FakeServices } from '../createFakeServices';

/**
 * Applies `service.member=value`. A field takes the value, as in `connectivity.isConnected=false`.
 * A method takes `reject` or `hang`, as in `keyStore.readKey=hang`. Other names are ignored.
 */
export function applyFakeOption(services: FakeServices, name: string, value: string): void {
  const [serviceName = '', memberName] = name.split('.');
  if (!memberName || !(serviceName in services)) {
    return;
  }
  const service = services[serviceName as keyof FakeServices];
  const memberType = typeof Reflect.get(service, memberName);
  if (memberType === 'function') {
    const simulateFault = () =>
      value === 'hang' ? new Promise(() => {}) : Promise.reject(new Error(`${name} rejected`));
    Reflect.set(service, memberName, simulateFault);
  } else {
    Reflect.set(service, memberName, memberType === 'boolean' ? value === 'true' : value);
  }
}
