import { useLocalSearchParams } from 'expo-router';
import CollegeProfile from './CollegeProfile';

export default function ProfileScreen() {
  const { id } = useLocalSearchParams();
  return <CollegeProfile key={id} collegeId={id} />;
}
