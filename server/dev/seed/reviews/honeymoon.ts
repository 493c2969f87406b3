import type { DemoReviewsByPackageTitle } from './demoReview.ts';

export const honeymoonReviews: DemoReviewsByPackageTitle = {
  'Dal Lake Romance': [
    {
      authorName: 'Ananya Bose',
      tripMonth: 10,
      rating: 5,
      text: 'Our houseboat host had kahwa ready before we had put the bags down. Get up for the floating market, even though it means a 5 am alarm.',
    },
    {
      authorName: 'Karan Mehta',
      tripMonth: 9,
      rating: 5,
      text: 'The driver was waiting at arrivals and stayed with us all four days. Nothing felt rushed, and the sunset shikara was the best hour of our honeymoon.',
    },
    {
      authorName: 'Shruti Patil',
      tripMonth: 6,
      rating: 4,
      text: 'Beautiful houseboat and very good food. We queued for two hours at the gondola, so ask to leave early that day.',
      replyText:
        'Thank you, Shruti, and sorry about the queue. In summer we now leave for Gulmarg at 7 am.',
    },
    {
      authorName: 'Imran Ansari',
      tripMonth: 4,
      rating: 5,
      text: 'We paid the advance and had the confirmation within the hour. The price in the app was the price we paid.',
    },
    {
      authorName: 'Pooja Reddy',
      tripMonth: 11,
      rating: 5,
      text: 'The chinars were red all over Nishat Bagh. Nights on the lake are cold, but the beds had electric blankets.',
    },
  ],
  'Gulmarg Snow Escape': [
    {
      authorName: 'Nikhil Desai',
      tripMonth: 2,
      rating: 5,
      text: 'We woke to a foot of fresh snow and a warm cottage. Our instructor had us both skiing by lunch.',
    },
    {
      authorName: 'Riya Kapoor',
      tripMonth: 1,
      rating: 5,
      text: 'Our first snowfall ever. The snow jeep from Tangmarg was arranged, so we skipped all the haggling.',
    },
    {
      authorName: 'Aditya Verma',
      tripMonth: 3,
      rating: 4,
      text: 'Wind closed the second stage of the gondola, which nobody can help. The cottage and the dinner made up for it.',
    },
  ],
  'Classic Kashmir for Two': [
    {
      authorName: 'Sneha Pillai',
      tripMonth: 5,
      rating: 5,
      text: 'Six days and a different view from every window. In Pahalgam we fell asleep to the sound of the Lidder.',
    },
    {
      authorName: 'Rahul Chawla',
      tripMonth: 9,
      rating: 4,
      text: 'Excellent hotels and a careful driver. It is a lot of road, and we would have liked a second night in Pahalgam.',
    },
    {
      authorName: 'Fatima Shaikh',
      tripMonth: 10,
      rating: 5,
      text: 'They answered every message in minutes, even at midnight. The candlelit dinner was a lovely last evening.',
    },
  ],
  'Tulips and Valleys': [
    {
      authorName: 'Megha Jain',
      tripMonth: 4,
      rating: 5,
      text: 'We were in the tulip garden at opening time and had whole terraces to ourselves.',
    },
    {
      authorName: 'Varun Shetty',
      tripMonth: 3,
      rating: 4,
      text: 'The almond blossom at Badamwari was the surprise of the trip. Carry cash for the union taxi in Pahalgam.',
    },
  ],
};
