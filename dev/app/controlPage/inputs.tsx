import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import axios from 'axios';
import type {ReactElement} from 'react';

function useControlRequest(path: string): UseMutationResult<unknown, Error, object> {
  return useMutation({mutationFn: (body: object) => axios.post(path, body)});
}

interface RequestButtonProps {
  label: string;
  path: string;
  body?: object;
  isSelected?: boolean;
}

/** Posts `body` to the control route at `path`. */
export function RequestButton({label, path, body = {}, isSelected}: RequestButtonProps): ReactElement {
  const {mutate, isPending} = useControlRequest(path);
  return (
    <button aria-pressed={isSelected} disabled={isPending} onClick={() => mutate(body)}>
      {label}
    </button>
  );
}

interface RequestCheckboxProps<Name extends string> {
  label: string;
  path: string;
  name: Name;
  values: Record<NoInfer<Name>, boolean>;
}

/** Shows `values[name]`, and posts its new value to the control route at `path`. */
export function RequestCheckbox<Name extends string>({
  label,
  path,
  name,
  values,
}: RequestCheckboxProps<Name>): ReactElement {
  const {mutate, isPending} = useControlRequest(path);
  return (
    <label className="row">
      <input
        type="checkbox"
        checked={values[name]}
        disabled={isPending}
        onChange={event => mutate({[name]: event.target.checked})}
      />
      {label}
    </label>
  );
}

/** Returns a click handler that opens `url` in the app, as a phone does with a verified app link. */
function useAppLinkHandler(): (event: Pick<Event, 'preventDefault'>, url: string) => void {
  const {mutate} = useControlRequest('/dev/device/events');
  return (event, url) => {
    event.preventDefault();
    mutate({type: 'link', url});
  };
}

export function AppLink({url}: {url: string}): ReactElement {
  const handleClick = useAppLinkHandler();
  return (
    <a href={url} onClick={event => handleClick(event, url)}>
      {url}
    </a>
  );
}

export function MailPreview({subject, html}: {subject: string; html: string}): ReactElement {
  const handleClick = useAppLinkHandler();
  function interceptLinks(frame: HTMLIFrameElement): void {
    frame.contentDocument
      ?.querySelectorAll('a')
      .forEach(link => link.addEventListener('click', event => handleClick(event, link.href)));
  }

  return (
    <iframe
      className="mail-preview"
      title={subject}
      sandbox="allow-same-origin"
      srcDoc={html}
      onLoad={event => interceptLinks(event.currentTarget)}
    />
  );
}
