export { default as NoteForm } from "./NoteForm";
