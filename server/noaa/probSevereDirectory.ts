import type {AxiosInstance, AxiosRequestConfig} from 'axios';

import {parseProbSevereFile, parseProbSevereTime, type ProbSevereFile} from './probSevereFile';

export interface DirectoryEntry {
  name: string;
  validAt: Date;
}

const DIRECTORY_PATH = '/ProbSevere/PROBSEVERE/';

/** Returns the files that an HTML directory listing names, oldest first. */
export function parseProbSevereDirectory(html: string): DirectoryEntry[] {
  return [...new Set(html.match(/MRMS_PROBSEVERE_\d{8}_\d{6}\.json/g))]
    .sort()
    .map(name => ({name, validAt: parseProbSevereTime(name)}))
    .filter(({validAt}) => !Number.isNaN(validAt.getTime()));
}

export async function fetchProbSevereDirectory(probSevere: AxiosInstance): Promise<DirectoryEntry[]> {
  const {data} = await probSevere.get<string>(DIRECTORY_PATH, {responseType: 'text'});
  return parseProbSevereDirectory(data);
}

export async function fetchProbSevereFile(
  probSevere: AxiosInstance,
  name: string,
  options?: Pick<AxiosRequestConfig, 'timeout'>,
): Promise<ProbSevereFile> {
  const {data} = await probSevere.get<unknown>(DIRECTORY_PATH + name, options);
  return parseProbSevereFile(data);
}
