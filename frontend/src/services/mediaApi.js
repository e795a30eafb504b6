import { TIMEOUT_MS } from '@askaround/common/limits';
import { api } from './api';
import { toFormPart } from './formPart';

export const { useUploadMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    upload: build.mutation({
      async queryFn({ purpose, uri, type = 'image/jpeg' }, _api, _options, send) {
        const body = new FormData();
        body.append('purpose', purpose);
        body.append('file', await toFormPart(uri, type));
        return send({
          method: 'post',
          url: '/media',
          body,
          isRepeatable: true,
          headers: { 'Content-Type': 'multipart/form-data' },
          timeout: TIMEOUT_MS.upload,
        });
      },
    }),
  }),
});
