import type { FastifyRequest } from 'fastify';

const LOOPBACK_PEER = /^(::1|(::ffff:)?127(\.\d+){3})$/;
const LOOPBACK_HOST = /^(localhost|127(\.\d+){3}|\[::1\])(:\d+)?$/i;
const FORWARDING_HEADER = /forwarded|^via$|-ip$/;

/** A proxy on this machine connects from loopback too, so Host and the other headers must agree. */
export function isFromThisComputer({
  socket,
  headers,
}: FastifyRequest): boolean {
  return (
    LOOPBACK_PEER.test(socket.remoteAddress ?? '') &&
    LOOPBACK_HOST.test(headers.host ?? '') &&
    !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name))
  );
}
