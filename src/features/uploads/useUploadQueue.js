import { nanoid } from '@reduxjs/toolkit';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useApi } from '../../api/ApiContext';
import { uploadFile } from './uploadFile';

/**
 * Uploads picked files one after another. The queue lives in the mutation cache, so it outlives
 * its screen and ends with the session.
 *
 * `uploads` lists the unfinished ones as `{ id, file, details, progress, error }`.
 *
 * @param {object} options
 * @param {string} options.queueName Hooks with the same name share one queue.
 * @param {'photo' | 'document'} options.mediaKind
 * @param {(media: object, details: object) => unknown} options.onUploaded Receives the response of
 *   `POST /media` and the `details` given to `addFiles`. If it rejects, the upload has failed.
 */
export function useUploadQueue({ queueName, mediaKind, onUploaded }) {
  const api = useApi();
  const mutationCache = useQueryClient().getMutationCache();
  const mutationKey = ['uploads', queueName];
  const [progressById, setProgressById] = useState({});
  const onUploadedRef = useRef(onUploaded);
  useEffect(() => {
    onUploadedRef.current = onUploaded;
  });

  async function runUpload(upload) {
    const { id, file, details, abortController } = upload;
    // A retry after `onUploaded` has failed reuses `media`, so the file is not stored twice.
    upload.media ??= await uploadFile(api, {
      file,
      mediaKind,
      signal: abortController.signal,
      onProgress: (progress) => setProgressById({ [id]: progress }),
    });
    await onUploadedRef.current(upload.media, details);
  }

  const { mutate: enqueueUpload } = useMutation({
    mutationKey,
    mutationFn: runUpload,
    scope: { id: `uploads:${queueName}` },
    gcTime: Infinity,
    meta: { hasInlineError: true },
  });

  const uploads = useMutationState({
    filters: { mutationKey, predicate: ({ state }) => ['pending', 'error'].includes(state.status) },
    select: ({ state: { variables, error } }) => ({ variables, error }),
  }).map(({ variables: { id, file, details }, error }) => ({
    id,
    file,
    details,
    error,
    progress: progressById[id] ?? 0,
  }));

  function addUpload(upload) {
    enqueueUpload({ ...upload, id: nanoid(), abortController: new AbortController() });
  }

  function addFiles(files, details) {
    files.forEach((file) => addUpload({ file, details }));
  }

  function findMutation(id) {
    return mutationCache.find({ mutationKey, predicate: ({ state }) => state.variables.id === id });
  }

  function removeUpload(id) {
    const mutation = findMutation(id);
    if (!mutation) return;
    mutation.state.variables.abortController.abort();
    mutationCache.remove(mutation);
  }

  function retryUpload(id) {
    const upload = findMutation(id)?.state.variables;
    if (!upload) return;
    removeUpload(id);
    addUpload(upload);
  }

  return { uploads, addFiles, retryUpload, removeUpload };
}
