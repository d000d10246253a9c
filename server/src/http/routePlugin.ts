import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { Dependencies } from '../dependencies';

/** A group of routes whose handlers are typed by their zod schemas. */
export type RoutePlugin = FastifyPluginAsyncZod<Dependencies>;
