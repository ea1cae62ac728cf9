import { registerRootComponent } from "expo";
import { type ReactNode, useState } from "react";
import { Button, StyleSheet, Switch, Text, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { createMemoryStorage } from "./memoryStorage";
import { sampleData } from "./sampleData";
import { App } from "../src/App";

interface Failures {
  reads: boolean;
  writes: boolean;
}

const storage = createMemoryStorage(sampleData);

function switchFailures({ reads, writes }: Failures): void {
  storage.fails = (call) => (call === "getItem" ? reads : writes);
}

/** The app on sample data in memory, over a strip that makes storage fail and restarts the app. */
function SampleApp(): ReactNode {
  const [failures, setFailures] = useState<Failures>({ reads: false, writes: false });
  const [starts, setStarts] = useState(0);

  function change(kind: keyof Failures, fails: boolean): void {
    const next = { ...failures, [kind]: fails };
    switchFailures(next);
    setFailures(next);
  }

  return (
    <SafeAreaProvider>
      <SafeAreaProvider>
        <App key={starts} storage={storage} />
      </SafeAreaProvider>
      <SafeAreaView edges={["bottom"]} style={styles.strip}>
        {(["reads", "writes"] as const).map((kind) => (
          <View key={kind} style={styles.option}>
            <Text>Fail {kind}</Text>
            <Switch
              aria-label={`Fail ${kind}`}
              value={failures[kind]}
              onValueChange={(fails) => change(kind, fails)}
            />
          </View>
        ))}
        <Button title="Restart" onPress={() => setStarts(starts + 1)} />
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    justifyContent: "space-evenly",
    padding: 4,
    backgroundColor: "#DDD",
  },
  option: { flexDirection: "row", alignItems: "center", gap: 6 },
});

registerRootComponent(SampleApp);
