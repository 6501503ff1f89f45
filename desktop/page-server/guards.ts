import type { MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { isLoopbackUrl } from '@/desktop/network/addresses';

const SELF = ["'self'"];
const NONE = ["'none'"];

export const protectiveHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: SELF,
    baseUri: NONE,
    formAction: NONE,
    frameAncestors: NONE,
    objectSrc: NONE,
  },
  xFrameOptions: 'DENY',
  referrerPolicy: 'same-origin',
  strictTransportSecurity: false,
});

/**
 * Listening on loopback keeps other machines out; this keeps out other web pages in the
 * player's own browser. Host stops a site that points its name at 127.0.0.1, Origin
 * stops its scripts and forms, and Sec-Fetch-Site the requests that carry no Origin.
 */
export const ownPageOnly: MiddlewareHandler = async (context, next) => {
  const { req } = context;
  const ownOrigin = `http://${req.header('Host')}`;
  const fromElsewhere = /^(cross|same)-site$/.test(
    req.header('Sec-Fetch-Site') ?? '',
  );
  if (
    !isLoopbackUrl(ownOrigin) ||
    (req.header('Origin') ?? ownOrigin) !== ownOrigin ||
    (fromElsewhere && req.path.startsWith('/api/'))
  ) {
    return context.json(
      { message: "Only ClipPerch's own page on this computer may do that." },
      403,
    );
  }
  return next();
};
