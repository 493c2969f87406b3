import type { DemoReviewsByPackageTitle } from './demoReview.ts';

export const groupReviews: DemoReviewsByPackageTitle = {
  'Meadows with Friends': [
    {
      authorName: 'Akash Dubey',
      tripMonth: 5,
      rating: 5,
      text: 'Splitting the advance by link saved me chasing everyone for money. The shikara race got very competitive.',
    },
    {
      authorName: 'Nisha Bansal',
      tripMonth: 10,
      rating: 4,
      text: 'Great value for a long weekend. Doodhpathri was quieter and prettier than Gulmarg.',
    },
    {
      authorName: 'Omkar Sawant',
      tripMonth: 8,
      rating: 5,
      text: 'Our tour leader kept us on time without ever nagging. The bonfire night was the highlight.',
    },
  ],
  'Lidder Valley Family Trip': [
    {
      authorName: 'Revathi Subramanian',
      tripMonth: 5,
      rating: 5,
      text: 'Three generations, aged 6 to 72, and everyone was happy. The drives are short and the family rooms are big.',
    },
    {
      authorName: 'Manish Agarwal',
      tripMonth: 10,
      rating: 5,
      text: 'They arranged Jain food at every hotel. The children still talk about the ponies.',
    },
    {
      authorName: 'Farah Mirza',
      tripMonth: 6,
      rating: 3,
      text: 'Lovely places, but Pahalgam was very crowded in June and we spent half a day in traffic.',
    },
  ],
  'Chinar Company Retreat': [
    {
      authorName: 'Gautam Sinha',
      tripMonth: 10,
      rating: 5,
      text: 'Transfers met every flight and the meeting room had all we asked for. The wazwan finished us off.',
    },
    {
      authorName: 'Elizabeth George',
      tripMonth: 4,
      rating: 4,
      text: 'Our best offsite so far. The Wi-Fi struggled with video calls, which may have been a blessing.',
    },
  ],
  'Grand Kashmir Circuit': [
    {
      authorName: 'Prakash Shenoy',
      tripMonth: 9,
      rating: 5,
      text: 'We had seen the usual places before. Gurez and Tulail made this feel like a first visit.',
    },
    {
      authorName: 'Anjali Mathur',
      tripMonth: 6,
      rating: 4,
      text: 'Long days in the jeep, with superb drivers and a view around every bend. Pack light.',
    },
  ],
};
