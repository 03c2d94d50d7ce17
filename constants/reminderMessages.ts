/** One message for each day in a row on which the app is not opened. After the last, none. */
export const REMINDER_MESSAGES = [
  { title: '¿Qué ves hoy?', body: 'Take a photo and learn to say what is in it.' },
  { title: '¿Tienes cinco minutos?', body: 'That is all a little Spanish takes.' },
  {
    title: 'Hasta pronto',
    body: "We'll pause these reminders for now. Your words are here when you're ready.",
  },
] as const;
