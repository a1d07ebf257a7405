import { signInWithEmailAndPassword } from "firebase/auth";
import { useState, type ReactElement } from "react";

import { Button } from "@/src/components/ui/Button";
import { Screen } from "@/src/components/ui/Screen";
import { ScrollContent } from "@/src/components/ui/ScrollContent";
import { TextField } from "@/src/components/ui/TextField";
import { useServices } from "@/src/hooks/useServices";

export function SignInScreen(): ReactElement {
  const { auth } = useServices();
  const [email, setEmail] = useState("");
  const [password, setPassword] = useState("");
  return (
    <Screen background="card">
      <ScrollContent>
        <TextField label="Email" value={email} onChangeText={setEmail} />
        <TextField label="Password" secureTextEntry value={password} onChangeText={setPassword} />
        <Button label="Sign in" onPress={() => signInWithEmailAndPassword(auth, email, password)} />
      </ScrollContent>
    </Screen>
  );
}
