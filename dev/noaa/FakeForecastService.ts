// PLACEHOLDER
import type {FastifyInstance} from 'fastify';

export class FakeForecastService {
  constructor(private readonly getNow: () => Date) {}
  registerRoutes(_app: FastifyInstance): void {}
}
