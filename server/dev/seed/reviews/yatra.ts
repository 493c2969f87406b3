import type { DemoReviewsByPackageTitle } from './demoReview.ts';

export const yatraReviews: DemoReviewsByPackageTitle = {
  'Sacred Srinagar': [
    {
      authorName: 'Vinod Kaul',
      tripMonth: 6,
      rating: 5,
      text: 'I took my mother back to Kheer Bhawani after thirty years. The guide gave her all the time she needed.',
    },
    {
      authorName: 'Lata Deshpande',
      tripMonth: 10,
      rating: 5,
      text: 'A gentle pace and good vegetarian food. They helped my husband up the steps at Shankaracharya.',
    },
    {
      authorName: 'Mohan Krishnan',
      tripMonth: 4,
      rating: 4,
      text: 'Well organised, and the evening aarti was special. The hotel is simple but clean.',
    },
  ],
  'Shrines of the Valley': [
    {
      authorName: 'Yusuf Qadri',
      tripMonth: 9,
      rating: 5,
      text: 'Our guide grew up beside Khanqah-e-Moula and knew every lane. Dawn prayers at Hazratbal will stay with me.',
    },
    {
      authorName: 'Gurpreet Gill',
      tripMonth: 5,
      rating: 4,
      text: 'Langar at Chatti Padshahi and a peaceful day at Charar-e-Sharif. The last day is tight with an early flight.',
    },
  ],
  'Amarnath Yatra by Baltal': [
    {
      authorName: 'Deepak Tiwari',
      tripMonth: 7,
      rating: 5,
      text: 'They checked our permits and collected the RFID cards for us. We left at 4 am and had darshan by ten.',
    },
    {
      authorName: 'Kavita Yadav',
      tripMonth: 7,
      rating: 4,
      text: 'The climb is steep and dusty, so train for it or take a pony. Tents were basic, with plenty of blankets.',
    },
    {
      authorName: 'Sanjay Gupta',
      tripMonth: 8,
      rating: 5,
      text: 'Rain closed the track for a morning and the team kept us informed throughout. Har Har Mahadev!',
    },
  ],
  'Amarnath, the Traditional Route': [
    {
      authorName: 'Ramesh Pandey',
      tripMonth: 7,
      rating: 5,
      text: 'Sheshnag at sunrise is worth every step. Three days of walking gave us time to get used to the height.',
    },
    {
      authorName: 'Usha Nambiar',
      tripMonth: 8,
      rating: 4,
      text: 'The night at Panchtarni is very cold, so bring more layers than you think. Our guide never left the slowest walker.',
    },
  ],
};
