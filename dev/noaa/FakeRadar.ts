// PLACEHOLDER
import type {FastifyInstance} from 'fastify';

import type {FakeProbSevere} from './FakeProbSevere';

export class FakeRadar {
  constructor(
    private readonly getNow: () => Date,
    private readonly probSevere: FakeProbSevere,
  ) {}
  registerRoutes(_app: FastifyInstance): void {}
}
