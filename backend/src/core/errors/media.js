export default {
  file_missing: {
    status: 400,
    en: 'Send one file as multipart form data, in a field named “file”.',
    fr: 'Envoyez un seul fichier en multipart, dans un champ nommé « file ».',
  },
  file_damaged: {
    status: 400,
    en: 'This picture is damaged. Choose another.',
    fr: 'Cette image est endommagée. Choisissez-en une autre.',
  },
  not_your_upload: {
    status: 400,
    en: 'Use a file that you uploaded for this purpose.',
    fr: 'Utilisez un fichier que vous avez envoyé pour cet usage.',
  },
  file_too_large: {
    status: 413,
    en: 'A file can be at most {limit} MB.',
    fr: 'Un fichier ne peut pas dépasser {limit} Mo.',
  },
  too_many_pixels: {
    status: 413,
    en: 'A picture can have at most {limit} megapixels.',
    fr: 'Une image ne peut pas dépasser {limit} mégapixels.',
  },
  file_type: {
    status: 415,
    en: 'Use a JPEG, PNG or WebP picture. Documents can also be PDF.',
    fr: 'Utilisez une image JPEG, PNG ou WebP. Les documents peuvent aussi être en PDF.',
  },
  upload_quota_exceeded: {
    status: 429,
    en: 'You can upload {limit} MB a day.',
    fr: 'Vous pouvez envoyer {limit} Mo par jour.',
  },
  upload_queue_full: {
    status: 429,
    en: 'You can upload {limit} MB of pictures at a time. Wait for the others to finish.',
    fr: 'Vous pouvez envoyer {limit} Mo d’images à la fois. Attendez la fin des autres envois.',
  },
  storage_unavailable: {
    status: 503,
    en: 'Files are briefly unavailable. Try again in a moment.',
    fr: 'Les fichiers sont momentanément indisponibles. Réessayez dans un instant.',
  },
};
