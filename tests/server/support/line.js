import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A phone's connection: loopback proxies in front of the emulators. Its state is "up"; "down";
 * "stalled", which holds everything until it is up again; or "deaf", where the server gets the
 * calls and the phone hears nothing.
 */
export const openLine = async ({ host, ...ports }) => {
  const links = new Set();
  let state = 'up';

  const carry = (service, near) => {
    if (state === 'down' || (state === 'deaf' && service !== 'functions')) return near.destroy();
    const far = connect(ports[service], host);
    const held = [];
    const pass = step => (state === 'stalled' ? held.push(step) : step());
    const link = {
      release: () => held.splice(0).forEach(step => step()),
      cut: () => links.delete(link) && [near, far].forEach(socket => socket.destroy()),
    };
    links.add(link);
    near.on('data', data => pass(() => far.write(data)));
    far.on('data', data =>
      state === 'deaf' || near.destroyed ? link.cut() : pass(() => near.write(data)),
    );
    // A request that was held is still delivered after its sender has given up on it.
    near.on('close', () => held.length || link.cut());
    far.on('close', () => pass(() => near.end()));
    [near, far].forEach(socket => socket.setNoDelay().on('error', link.cut));
  };

  const services = Object.keys(ports);
  const servers = services.map(name => createServer(near => carry(name, near)).listen(0, host));
  await Promise.all(servers.map(server => once(server, 'listening')));
  const proxied = services.map((name, index) => [name, servers[index].address().port]);

  const set = next => {
    state = next;
    if (next !== 'stalled') links.forEach(link => (next === 'up' ? link.release() : link.cut()));
  };
  const close = () => {
    set('down');
    servers.forEach(server => server.close());
  };
  return { emulators: { host, ...Object.fromEntries(proxied) }, set, close };
};
