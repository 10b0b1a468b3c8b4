import { startApp } from "@/app/startApp"
import { createBrowserServices } from "@/services/browser"

startApp(createBrowserServices())
