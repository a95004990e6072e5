import { noLine } from '../support/connectedPhone';

const reply = (status, body) => async () => new Response(body, { status });

const FAULTS = {
  droppedBeforeCommit: noLine,
  droppedAfterCommit: (deliver) => deliver().then(noLine),
  errorAfterCommit: (deliver) => deliver().then(reply(504, 'upstream timed out')),
  repeated: (deliver) => deliver().then(deliver),
  arrivesLate(deliver, world) {
    world.lateRequests.push(deliver);
    return noLine();
  },
  status408: reply(408, ''),
  status429: reply(429, '{"message":"Too many requests"}'),
  status500: reply(500, '{"code":"40P01","message":"deadlock detected"}'),
  status503: reply(503, '<html>Service unavailable</html>'),
  gateway403: reply(403, '<html>Blocked</html>'),
  gateway404: reply(404, ''),
  wifiSignInPage: reply(200, '<html>Entre na rede</html>'),
};

/** `meanwhile` runs while a request is on its way, or its answer is. */
export function faultyLine(world, faultRate, meanwhile) {
  const { dice, log } = world;
  return async (request, deliver) => {
    // The SDK retries a failed refresh for 25 real seconds. e2e/offline.spec.ts covers that.
    if (request === 'POST token') return deliver();
    if (dice.chance(0.12)) await meanwhile();
    const fault = dice.chance(faultRate) && dice.pick(Object.keys(FAULTS));
    log.push(`    ${request} ${fault || ''}`);
    if (fault) world.count(fault);
    const response = await (fault ? FAULTS[fault](deliver, world) : deliver());
    if (dice.chance(0.12)) await meanwhile();
    return response;
  };
}
