import {inspect} from 'node:util';

import axios, {AxiosError} from 'axios';

import {createApiClient, noContentSchema} from './apiClient';
import {UnreachableError} from './errors';

const onRefusal = jest.fn();

function sendRequest(adapter, {isConnected = true} = {}) {
  axios.defaults.adapter = adapter;
  const options = {
    apiUrl: 'https://hail.example',
    isConnected: () => isConnected,
    getSessionToken: () => 'secret-token',
  };
  return createApiClient({...options, onRefusal})({method: 'DELETE', path: '/me', schema: noContentSchema});
}

test.each([200, 401, 403, 404])('treats a %i response with an HTML body as unreachable', async status => {
  await expect(sendRequest(async () => ({status, data: '<html></html>'}))).rejects.toThrow(UnreachableError);
  expect(onRefusal).not.toHaveBeenCalled();
});

test('treats an empty 200 response as unreachable when 204 is expected', async () => {
  await expect(sendRequest(async () => ({status: 200, data: ''}))).rejects.toThrow(UnreachableError);
});

test('reports a refusal with an error code that the app does not know', async () => {
  const data = {code: 'later_code', message: 'Refused'};
  await expect(sendRequest(async () => ({status: 409, data}))).rejects.toMatchObject(data);
  expect(onRefusal).toHaveBeenCalledWith(expect.objectContaining(data), 'secret-token');
});

test('sends nothing without a network connection', async () => {
  const adapter = jest.fn();
  await expect(sendRequest(adapter, {isConnected: false})).rejects.toThrow(UnreachableError);
  expect(adapter).not.toHaveBeenCalled();
});

test('keeps the session token out of errors', async () => {
  const adapter = config => Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config));
  const error = await sendRequest(adapter).catch(error => error);
  expect(error.message).toContain('Network Error');
  expect(inspect(error, {depth: null})).not.toContain('secret-token');
});
