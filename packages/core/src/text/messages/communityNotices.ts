import { defineMessages } from '../defineMessages';

export const communityNoticeText = defineMessages('communityNotices', {
  sent: { en: 'Sent for review', msa: 'أُرسلت المشاركة للمراجعة', ae: 'طرّشنا المشاركة للمراجعة' },
  alreadyPublished: {
    en: 'This dose is already published',
    msa: 'هذا المقدار منشور من قبل',
    ae: 'هالوزنة منشورة من قبل',
  },
  notSent: {
    en: 'Not sent yet. It is kept in My submissions, and will be tried again.',
    msa: 'لم تُرسل المشاركة بعد. حفظناها في «مشاركاتي» وسنعيد المحاولة.',
    ae: 'المشاركة بعدها ما تطرّشت. حفظناها في «مشاركاتي» وبنجرّب مرة ثانية.',
  },
  published: {
    en: 'My submission is approved and published',
    msa: 'قُبلت مشاركتي ونُشرت',
    ae: 'مشاركتي انقبلت وانتشرت',
  },
  rejected: {
    en: 'My submission was rejected. The reason is in My submissions.',
    msa: 'رُفضت مشاركتي. السبب في «مشاركاتي».',
    ae: 'مشاركتي انرفضت. السبب في «مشاركاتي».',
  },
  hidden: {
    en: 'My submission was reported, and is hidden until it is reviewed',
    msa: 'وردت بلاغات عن مشاركتي، فأُخفيت إلى حين مراجعتها',
    ae: 'يت بلاغات على مشاركتي، وانخشّت لين يراجعونها',
  },
  actioned: {
    en: 'My report was upheld, and the content removed',
    msa: 'قُبل بلاغي وأُزيل المحتوى',
    ae: 'بلاغي انقبل وشلّوا المحتوى',
  },
  dismissed: {
    en: 'My report was reviewed, and the content stays',
    msa: 'رُوجع بلاغي وبقي المحتوى',
    ae: 'راجعوا بلاغي وخلّوا المحتوى',
  },
  reported: {
    en: 'The report reached the moderators',
    msa: 'وصل البلاغ إلى المشرفين',
    ae: 'البلاغ وصل حق المشرفين',
  },
  blocked: { en: 'The account is blocked', msa: 'حُظر الحساب', ae: 'حظرنا الحساب' },
  unblocked: { en: 'The block is lifted', msa: 'أُلغي الحظر', ae: 'شلّينا الحظر' },
});
