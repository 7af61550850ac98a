export { DiaryWeek as default } from '@/components/diary/DiaryWeek';
