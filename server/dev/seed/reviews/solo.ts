import type { DemoReviewsByPackageTitle } from './demoReview.ts';

export const soloReviews: DemoReviewsByPackageTitle = {
  'Doodhpathri Star Camp': [
    {
      authorName: 'Tanvi Bhatt',
      tripMonth: 8,
      rating: 5,
      text: 'I came alone and left with six friends. I had never seen the Milky Way before.',
    },
    {
      authorName: 'Joseph Mathew',
      tripMonth: 6,
      rating: 4,
      text: 'Easy walks, clean tents and a great cook. There is no phone signal, so tell your family first.',
    },
    {
      authorName: 'Rocky Arora',
      tripMonth: 9,
      rating: 2,
      text: 'Why book here? Message me for the cheapest taxis and hotels in Kashmir, 50% off!!!',
      isReported: true,
    },
  ],
  'Gurez, the Hidden Valley': [
    {
      authorName: 'Nandini Ghosh',
      tripMonth: 9,
      rating: 5,
      text: 'The family in Dawar treated me like a daughter. As a woman travelling alone, I felt looked after the whole way.',
    },
    {
      authorName: 'Abhay Thakur',
      tripMonth: 6,
      rating: 5,
      text: 'Habba Khatoon turns gold at sunset and there is hardly anyone there to see it. Keep your ID handy for the checkposts.',
    },
    {
      authorName: 'Leena Fernandes',
      tripMonth: 7,
      rating: 4,
      text: 'The road over Razdan is long and rough, but Tulail is like nowhere else.',
    },
  ],
  'Great Lakes Trek': [
    {
      authorName: 'Siddharth Negi',
      tripMonth: 8,
      rating: 5,
      text: 'Gadsar Pass is hard, and then you see both lakes below you. The guides checked our oxygen every evening.',
    },
    {
      authorName: 'Maya Hegde',
      tripMonth: 7,
      rating: 5,
      text: 'Hot meals at 3,600 metres and wildflowers up to the knee. We used the spare day for rain and still finished.',
    },
    {
      authorName: 'Tenzin Dorje',
      tripMonth: 9,
      rating: 4,
      text: 'The best trek I have done in India. The descent to Naranag is hard on the knees, so take poles.',
    },
  ],
  'Gulmarg Backpacker Week': [
    {
      authorName: 'Ishaan Sethi',
      tripMonth: 2,
      rating: 5,
      text: 'Snowshoeing by day and cards around the stove at night. The frozen waterfall at Drung is unreal.',
    },
    {
      authorName: 'Charu Saxena',
      tripMonth: 6,
      rating: 4,
      text: 'Good trails and a friendly lodge for the price. The hot water runs out if you are last in.',
    },
  ],
};
