import medicines from '@/assets/medicines.json';
import type { MedicineItem } from '@/types/model';

export const MEDICINES = medicines as MedicineItem[];
