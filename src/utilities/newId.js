import { nanoid } from '@reduxjs/toolkit';

/** Short, because every dose carries two ids. Twelve characters are still 72 random bits. */
export const newId = () => nanoid(12);
