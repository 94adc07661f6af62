// PLACEHOLDER
import type {FastifyInstance} from 'fastify';

export class FakeSpc {
  constructor(private readonly getNow: () => Date) {}
  registerRoutes(_app: FastifyInstance): void {}
}
