// Trains the classifiers and writes their weights: node ai/agent/understand/train.js [operations] [risks]
import { riskCourse } from '../guards/risks/course.js';
import { train } from '../learning/training.js';
import { operationCourse } from './course.js';

const courses = { operations: operationCourse, risks: riskCourse };
const named = process.argv.slice(2);

for (const name of named.length > 0 ? named : Object.keys(courses)) train(courses[name]);
