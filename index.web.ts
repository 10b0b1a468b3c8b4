import { startApp } from "@/app/startApp"
import { createBrowserServices } from "@/services/browser"
import { registerServiceWorker } from "@/services/browser/registerServiceWorker"

startApp(createBrowserServices(), registerServiceWorker)
