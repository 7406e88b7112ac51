import type { FakeServices } from '../createFakeServices';

export function Panel(_props: { services: FakeServices }) {
  return <aside className="panel" />;
}
