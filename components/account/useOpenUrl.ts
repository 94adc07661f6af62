import {showToast} from 'components/content/toast';
import {useServices} from 'hooks/useServices';

/** Returns a function that opens `url` outside the app and reports a failure in a toast. */
export function useOpenUrl(): (url: string) => void {
  const {links} = useServices();
  return url => {
    links.openUrl(url).catch(() => showToast('error', 'Couldn’t open the page.'));
  };
}
