import { InMemoryApi } from '@reagentry/dev/stand-ins/app/inMemoryApi';
import { getChildLevel, type Container, type Location, type Session } from '@reagentry/domain';

/** An in-memory API with Main Campus › Chemistry › Room 101 › Shelf A, and Room 102. */
export function createTestOrganization() {
  const api = new InMemoryApi();
  const admin = api.addUser({ name: 'Test Admin', email: 'admin@lab.test', role: 'admin' });
  const member = api.addUser({ name: 'Test Counter', email: 'member@lab.test', role: 'member' });

  function addLocation(parent: Location | null, name: string) {
    const level = getChildLevel(parent?.level ?? null);
    return api.callAs(admin, 'POST /locations', { parentId: parent?.id, level, name }) as Location;
  }

  function startSession(location: Location) {
    return api.callAs(admin, 'POST /sessions', { locationId: location.id }) as Session;
  }

  /** Adds a container that no session lists. Call it before starting a session at `location`. */
  function addContainer(location: Location, serial: string, productName = 'Acetone') {
    const sessionId = startSession(location).id;
    const product = { name: productName, size: '1 L', manufacturer: 'Halvern Scientific' };
    const container = api.callAs(admin, 'POST /containers', { sessionId, serial, product });
    api.tables.sessions = api.tables.sessions.filter((session) => session.id !== sessionId);
    return container as Container;
  }

  const site = addLocation(null, 'Main Campus');
  const building = addLocation(site, 'Chemistry');
  const room = addLocation(building, 'Room 101');
  const shelf = addLocation(room, 'Shelf A');
  const otherRoom = addLocation(building, 'Room 102');

  return {
    api,
    admin,
    member,
    site,
    building,
    room,
    shelf,
    otherRoom,
    addLocation,
    addContainer,
    startSession,
  };
}
