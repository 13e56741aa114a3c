import { COURSES, LESSONS } from "@/content/catalog";

console.log(JSON.stringify({ courses: COURSES, lessons: LESSONS }));
