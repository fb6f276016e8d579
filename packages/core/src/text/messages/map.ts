import { defineMessages } from '../defineMessages';

export const mapText = defineMessages('map', {
  label: { en: 'Map of the UAE', msa: 'خريطة الإمارات', ae: 'خريطة الإمارات' },
  zoomIn: { en: 'Zoom in', msa: 'تكبير', ae: 'تكبير' },
  zoomOut: { en: 'Zoom out', msa: 'تصغير', ae: 'تصغير' },
  missing: {
    en: 'This copy of the app has no map.',
    msa: 'الخريطة غير متاحة في هذه النسخة من التطبيق.',
    ae: 'ما شي خريطة في هالنسخة من التطبيق.',
  },
});
