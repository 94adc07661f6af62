import {radarFrameListSchema, type RadarFrameList} from '@hail/common/schemas/radar';
import {useAppData} from './useAppData';
import {useResource, type Resource} from './useResource';

export function useRadarFrames(isEnabled: boolean): Resource<RadarFrameList> {
  const {sendRequest} = useAppData();
  return useResource({
    queryKey: ['radarFrames'],
    queryFn: ({signal}) => sendRequest({method: 'GET', path: '/radar/frames', schema: radarFrameListSchema, signal}),
    enabled: isEnabled,
  });
}
