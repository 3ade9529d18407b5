export { ExamRoomScreen as default } from '../../../features/exams/room/exam-room-screen';
