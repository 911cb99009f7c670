import { useEffect, useRef, useState } from 'react';

import type { ParsedImport } from '@/domain/imports/parsedImport';
import { pickAndReadImportFile } from '@/store/thunks/fileImportThunks';

import { useAppDispatch } from './storeHooks';
import { useAsyncAction } from './useAsyncAction';

type ReadState =
  | { status: 'idle' }
  | { status: 'reading'; fraction: number }
  | { status: 'failed'; error: unknown }
  | { status: 'parsed'; parsedImport: ParsedImport };

const IDLE_STATE: ReadState = { status: 'idle' };

/** Picks and parses one file at a time. `resetReader` and unmounting both cancel the read. */
export function useImportFileReader() {
  const dispatch = useAppDispatch();
  const [readState, setReadState] = useState<ReadState>(IDLE_STATE);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const [chooseFile, isBusy] = useAsyncAction(async () => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const updateState = (state: ReadState) => {
      if (!signal.aborted) setReadState(state);
    };
    const onProgress = (fraction: number) => updateState({ status: 'reading', fraction });
    try {
      const parsedImport = await dispatch(pickAndReadImportFile({ signal, onProgress }));
      updateState(parsedImport ? { status: 'parsed', parsedImport } : IDLE_STATE);
    } catch (error) {
      updateState({ status: 'failed', error });
    }
  });

  const resetReader = () => {
    abortControllerRef.current?.abort();
    setReadState(IDLE_STATE);
  };

  return { readState, isBusy, chooseFile, resetReader };
}
