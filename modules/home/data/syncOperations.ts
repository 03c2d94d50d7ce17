// A restored sync queue can hold any module's writes, and starts to send before their screens load.
// Importing a file defines its operations.
import '@/modules/auth/data/profile.sync';
import '@/modules/lesson/data/lesson.sync';
import '@/modules/practice/data/practice.sync';
import '@/modules/vocabulary/data/words.sync';
