import type {Session} from '../accounts/sessions';
import type {ServerContext} from '../context';
import {assessLocation, type LocationAssessment} from '../monitoring/assessLocation';
import type {WeatherSnapshot} from '../monitoring/weatherCache';
import {loadLocations, type SavedLocation} from './locationStore';

export interface LocationWeather extends LocationAssessment {
  location: SavedLocation;
}

/** The current weather at each of a user's locations, in the user's order. */
export interface UserWeather {
  user: Session['user'];
  assessments: LocationWeather[];
  weather: WeatherSnapshot;
  now: Date;
}

export async function loadUserWeather(context: ServerContext, user: Session['user']): Promise<UserWeather> {
  const [locations, weather] = await Promise.all([
    loadLocations(context.database, user.id),
    context.weather.getSnapshot(),
  ]);
  const now = context.getNow();
  const assessments = locations.map(location => ({
    location,
    ...assessLocation(weather, location, user.hailSensitivity, now),
  }));
  return {user, assessments, weather, now};
}
