// PLACEHOLDER
import type {FastifyInstance} from 'fastify';

export class FakeProbSevere {
  constructor(private readonly getNow: () => Date) {}
  registerRoutes(_app: FastifyInstance): void {}
}
