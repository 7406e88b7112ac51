import type { FakeServices } from '../createFakeServices';

// An option's name is `service.member`.

function findMember(services: FakeServices, name: string) {
  const [serviceName = '', memberName] = name.split('.');
  return memberName && serviceName in services
    ? { service: services[serviceName as keyof FakeServices], memberName }
    : null;
}

export function readFakeOption(services: FakeServices, name: string): string {
  const member = findMember(services, name);
  return String(member && Reflect.get(member.service, member.memberName));
}

/**
 * A field takes the value, as in `connectivity.isConnected=false`. A method takes `reject` or
 * `hang`, as in `keyStore.readKey=hang`. Other names are ignored.
 */
export function applyFakeOption(services: FakeServices, name: string, value: string): void {
  const member = findMember(services, name);
  if (!member) {
    return;
  }
  const { service, memberName } = member;
  const memberType = typeof Reflect.get(service, memberName);
  if (memberType === 'function') {
    const simulateFault = () =>
      value === 'hang' ? new Promise(() => {}) : Promise.reject(new Error(`${name} rejected`));
    Reflect.set(service, memberName, simulateFault);
  } else {
    Reflect.set(service, memberName, memberType === 'boolean' ? value === 'true' : value);
  }
}
