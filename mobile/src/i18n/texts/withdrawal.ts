import { wording } from '../wording';

export const withdrawal = wording({
  withdraw: { en: 'Withdraw', ja: '応募を取り下げる' },
  question: { en: 'Withdraw your application?', ja: '応募を取り下げますか？' },
  consequence: {
    en: 'You can apply again while the job is open.',
    ja: '募集中であれば、あとから応募し直せます。',
  },
  keep: { en: 'Keep application', ja: '取り下げない' },
  done: { en: 'Application withdrawn', ja: '応募を取り下げました' },
});
